import Down from '../Down';
import Label from '../Label';

interface FormHeadingProps {
  title: string;
  message: string;
  size?: 'headline' | 'heading';
}

/** Opens a form or a result: what is asked or what happened, and why. */
const FormHeading = ({
  title,
  message,
  size = 'headline',
}: FormHeadingProps) => (
  <Down gap={6}>
    <Label size={size} role="heading">
      {title}
    </Label>
    <Label ink="soft">{message}</Label>
  </Down>
);

export default FormHeading;
