/** A token in fours, as it is read out and keyed in. */
export const Digits = ({ token }: { token: string }) => (
  <p className="digits">{token.replace(/\d{4}(?=\d)/g, '$& ')}</p>
);
