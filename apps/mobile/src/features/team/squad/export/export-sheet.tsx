import type { EntriesFile } from '@swimtrack/api/coach';
import { countOf } from '@swimtrack/core/numbers';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClubDetails } from '@/resources/meet-setups';
import { useAction } from '@/sync/use-action';
import { shareFile } from '@/platform/share-file';
import { Failure } from '@/shell/failure';
import { Loaded } from '@/shell/loaded';
import { Button } from '@/ui/button';
import { SelectChip } from '@/ui/chip';
import { Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { fetchSdif, fetchSpreadsheet, type Entered } from '../data';
import { Findings } from '../findings';
import type { Member } from '../members';
import { ClubForm } from './club-form';
import { FamilyPagesButton } from './family-pages-button';

const NEEDS_CONNECTION = 'The file needs a connection. Your entries are safe on this device.';
const EVERYONE = '';

const share = ({ name, mimeType, base64 }: EntriesFile) =>
  shareFile({ name, mimeType, content: base64, encoding: 'base64' });

const Hint = ({ children }: { children: string }) => (
  <Text variant="small" tone="muted">
    {children}
  </Text>
);

/** Has the file written, and shows what is wrong with it before it is saved. */
function CheckedSdif({ planId, teamId }: { planId: string; teamId?: string }) {
  const check = useAction(() => fetchSdif(planId, teamId));
  const save = useAction(share);
  const checkOnce = useEffectEvent(() => check.mutate());
  useEffect(() => checkOnce(), []);
  const file = check.data;
  if (!file)
    return (
      <>
        <Failure error={check.error} unreachable={NEEDS_CONNECTION} />
        <Button
          label={check.error ? 'Check again' : 'Checking the entries'}
          busy={!check.error}
          onPress={check.mutate}
        />
      </>
    );
  const { rejections = [], notes } = file;
  return (
    <>
      {rejections.length > 0 ? (
        <Text bold>{`${countOf(rejections.length, 'thing')} that a host would reject`}</Text>
      ) : (
        <Notice tone="success">Nothing found that a host would reject.</Notice>
      )}
      <Findings lines={rejections} tone="danger" />
      {rejections.some((line) => /birth date|member id/.test(line)) && (
        <Button
          kind="secondary"
          label="Add them on the roster"
          onPress={() => router.push('/swimmers/roster')}
        />
      )}
      <Findings lines={notes} tone="warning" />
      <Button
        icon={FileText}
        kind={rejections.length > 0 ? 'secondary' : 'primary'}
        label={rejections.length > 0 ? 'Save the file anyway' : 'Save the entries file'}
        busy={save.isPending}
        onPress={() => save.mutate(file)}
      />
      <Failure error={save.error} />
    </>
  );
}

interface ExportProps {
  entered: Entered;
  members: Member[];
}

/** The club of most of the swimmers entered. */
function likelyClub({ entered, members }: ExportProps) {
  const swimmers = members
    .map(({ profile }) => profile.swimmer)
    .filter(({ id, teamName }) => teamName && entered.events.has(id));
  const clubmates = (name: string | null) => swimmers.filter(({ teamName }) => teamName === name).length;
  const [name = null] = [...new Set(swimmers.map(({ teamName }) => teamName))].sort(
    (a, b) => clubmates(b) - clubmates(a),
  );
  const swimmer = swimmers.find(({ teamName }) => teamName === name);
  const granted = entered.grantedTeams.find(({ id }) => id === swimmer?.teamId);
  const code = (swimmer && 'teamCode' in swimmer ? swimmer.teamCode : null) ?? granted?.code;
  return { name: name ?? '', code: code ?? '', lsc: swimmer?.lsc?.length === 2 ? swimmer.lsc : '' };
}

function SdifExport(props: ExportProps) {
  const { terms, grantedTeams } = props.entered;
  const [teamId, setTeamId] = useState(grantedTeams[0]?.id ?? EVERYONE);
  const [isEditing, setEditing] = useState(false);
  const whose = [
    ...grantedTeams.map(({ id, name }) => ({
      value: id,
      label: name,
      detail: 'Its swimmers on this server, without typed times',
    })),
    { value: EVERYONE, label: 'Everyone entered', detail: 'Under your club’s name, with typed times too' },
  ];
  return (
    <Loaded from={useClubDetails()}>
      {([club]) =>
        !club || isEditing ? (
          <ClubForm stored={club} likely={likelyClub(props)} onSaved={() => setEditing(false)} />
        ) : (
          <>
            {grantedTeams.length > 0 && (
              <Row>
                <SelectChip label="Swimmers" value={teamId} options={whose} onChange={setTeamId} />
              </Row>
            )}
            <Row>
              <Text variant="small" grow>
                {joinFacts(
                  teamId === EVERYONE && `${club.name} (${club.code})`,
                  club.contactName,
                  club.contactPhone,
                )}
              </Text>
              <Button
                kind="quiet"
                label="Change"
                spokenLabel="Change the club or contact"
                onPress={() => setEditing(true)}
              />
            </Row>
            <CheckedSdif key={teamId} planId={terms.planId} teamId={teamId || undefined} />
          </>
        )
      }
    </Loaded>
  );
}

export function ExportSheet({ onClose, ...props }: ExportProps & { onClose: () => void }) {
  const spreadsheet = useAction(async () => {
    const file = await fetchSpreadsheet(props.entered.terms.planId);
    await share(file);
    return file.notes;
  });
  return (
    <Sheet title="Export entries" onClose={onClose}>
      <Section title="For the host">
        <SdifExport {...props} />
        <Hint>
          An .sd3 file in SDIF version 3, with birth dates and member ids. No host’s program has taken one
          from this app yet, so ask the host to check it.
        </Hint>
      </Section>
      <Section title="For the club">
        <FamilyPagesButton label="Pages for families" {...props} />
        <Button
          kind="secondary"
          icon={FileSpreadsheet}
          label="Spreadsheet"
          busy={spreadsheet.isPending}
          onPress={spreadsheet.mutate}
        />
        <Hint>
          The PDF has a page for each swimmer. The spreadsheet has each entry’s time, where and when it was
          swum, and the cut.
        </Hint>
        <Failure error={spreadsheet.error} unreachable={NEEDS_CONNECTION} />
        <Findings lines={spreadsheet.data ?? []} tone="warning" />
      </Section>
    </Sheet>
  );
}
