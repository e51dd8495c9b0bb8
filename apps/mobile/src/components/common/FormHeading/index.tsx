import Down from '../Down';
import Label from '../Label';

/** Opens a form: what is asked, and why. */
const FormHeading = ({
  title,
  message,
}: {
  title: string;
  message: string;
}) => (
  <Down gap={6}>
    <Label size="headline" role="heading">
      {title}
    </Label>
    <Label ink="soft">{message}</Label>
  </Down>
);

export default FormHeading;
