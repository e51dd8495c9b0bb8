import { FormHeading } from 'src/components/common';
import { useAnnouncement } from 'src/hooks';

/** Read out as it changes, since the customer is looking at the meter. */
const Headline = ({ title, message }: { title: string; message: string }) => {
  useAnnouncement(title);
  // Apart, so that advice which stays is not repeated at each step.
  useAnnouncement(message);
  return <FormHeading size="heading" title={title} message={message} />;
};

export default Headline;
