import type { OwnCuts } from '@swimtrack/core/own-cuts/publication';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { editOwnCuts, useOwnCuts } from '@/resources/own-standards';
import { usePublication } from '@/resources/standards';
import { Loaded } from '@/shell/loaded';
import { goBack } from '@/shell/screen';
import type { Loadable } from '@/sync/loadable';
import { useUser } from '@/sync/session';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { CutsEditor } from './cuts-editor';
import { CutsFrame } from './cuts-frame';
import { BLANK_DRAFT, copyOf, type Draft } from './draft';
import { FileReview } from './file-review';
import { useFirstSave } from './use-first-save';

const Missing = ({ from }: { from: Loadable<unknown> }) => (
  <CutsFrame title="Your own cuts">
    <Loaded from={from}>
      {() => (
        <EmptyState icon={SearchX} title="These cuts are not here" message="They may have been deleted.">
          <Button kind="secondary" label="Add cuts" onPress={() => router.replace('/standards/add')} />
        </EmptyState>
      )}
    </Loaded>
  </CutsFrame>
);

const NewCuts = ({ title, draft }: { title: string; draft: Draft }) => (
  <CutsEditor title={title} opened={draft} saving={useFirstSave(draft.facts)} />
);

function Change({ cuts }: { cuts: OwnCuts }) {
  const [before] = useState(cuts);
  const { times, ...facts } = before;
  async function save(draft: Draft) {
    await editOwnCuts(before, { ...draft.facts, times: draft.rows });
    return () => goBack('/standards');
  }
  return (
    <CutsEditor
      title="Change these cuts"
      opened={{ facts, rows: times }}
      saving={{ label: 'Save changes', wantsDates: false, save }}
    />
  );
}

/** Changes the own cuts with this `id`, or starts new ones: from `files`, from the publication in `copy`, or from nothing. */
export function OwnCutsScreen() {
  const { id, files, copy } = useLocalSearchParams<Partial<Record<'id' | 'files' | 'copy', string>>>();
  const own = useOwnCuts();
  const original = usePublication(copy);
  if (!useUser()) return <Missing from={own} />;
  if (files) return <FileReview ids={files} />;
  if (id) {
    const cuts = own.data?.find((each) => each.id === id);
    return cuts ? <Change key={id} cuts={cuts} /> : <Missing from={own} />;
  }
  if (!copy) return <NewCuts title="Type the cuts" draft={BLANK_DRAFT} />;
  if (!original.data) return <Missing from={original} />;
  return <NewCuts key={copy} title="Change your copy" draft={copyOf(original.data)} />;
}
