import type { Qualification, QualificationStatus } from '@swimtrack/core/season-planning/qualification';
import { statusLine } from '@swimtrack/core/season-planning/reason';
import { Tag, type StatusTone } from '@/ui/badge';

const TONE_OF_STATUS: Record<QualificationStatus, StatusTone> = {
  qualified: 'success',
  'window-unknown': 'accent',
  bonus: 'accent',
  'too-old': 'warning',
  'too-late': 'warning',
  'cannot-tell': 'warning',
  'too-fast': 'danger',
  'not-yet': 'muted',
  'no-time': 'muted',
};

export const StatusTag = ({ qualification }: { qualification: Qualification }) => (
  <Tag label={statusLine(qualification)} tone={TONE_OF_STATUS[qualification.status]} />
);
