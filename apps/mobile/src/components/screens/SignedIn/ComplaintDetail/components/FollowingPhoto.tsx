import { giveUpPhoto, isAbout } from 'src/complaints/outbox';
import { sendOutbox } from 'src/complaints/sending';
import type { ShownPhoto } from 'src/components/common';
import { useAttempt } from 'src/hooks';
import type { OutgoingPhoto } from 'src/types/complaints';
import PhonePhotoTile from '../../NewComplaint/components/PhonePhotoTile';

interface FollowingPhotoProps {
  photo: OutgoingPhoto;
  number: number;
  onView(photo: ShownPhoto): void;
}

/** A photo that the complaint does not have yet. */
const FollowingPhoto = ({ photo, ...tile }: FollowingPhotoProps) => {
  const attempt = useAttempt(photo);
  const isRefused = 'refusal' in photo;
  const hasFailed = !!attempt?.failure && !attempt.running;
  // Once uploaded it may have been added, which removing it here would not undo.
  const canGiveUp = isRefused || (hasFailed && !photo.uploadId);
  const progress = hasFailed ? 'failed' : 'sending';
  return (
    <PhonePhotoTile
      {...tile}
      name={photo.name}
      state={isRefused ? 'refused' : progress}
      onRetry={() => sendOutbox(isAbout(photo.about))}
      onRemove={canGiveUp ? () => giveUpPhoto(photo) : undefined}
    />
  );
};

export default FollowingPhoto;
