import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Down, Label } from 'src/components/common';
import { gaps } from 'src/theme';

/** Read out as it changes, since the customer is looking at the meter. */
const Headline = ({ title, message }: { title: string; message: string }) => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Down gap={gaps.tiny}>
      <Label size="heading" role="heading">
        {title}
      </Label>
      <Label ink="soft">{message}</Label>
    </Down>
  );
};

export default Headline;
