import { CutCard, type CutCardProps } from '@/parts/cuts/cut-card';
import { SharePicture } from '@/parts/share-picture';

export const ShareSheet = ({ onClose, ...card }: CutCardProps & { onClose: () => void }) => (
  <SharePicture
    title="Share the cut"
    name={`${card.swimmer.name} ${card.news.swim.event} cut`}
    onClose={onClose}
  >
    <CutCard {...card} />
  </SharePicture>
);
