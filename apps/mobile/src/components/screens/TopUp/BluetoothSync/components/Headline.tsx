import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { FormHeading } from 'src/components/common';

/** Read out as it changes, since the customer is looking at the meter. */
const Headline = ({ title, message }: { title: string; message: string }) => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return <FormHeading size="heading" title={title} message={message} />;
};

export default Headline;
