import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { age, time } from '../utils/format';
import { searchPage } from '../utils/places';

/** A cell's main value, over a quieter one. */
export const twoLines = (first: ReactNode, second: ReactNode) => (
  <>
    <div>{first}</div>
    <div className="soft">{second}</div>
  </>
);

export const linkTo = (page: string, text: string) => (
  <Link href={page}>
    <bdi>{text}</bdi>
  </Link>
);

/** A number or reference that opens its supply. */
export const findable = (text: string | null) =>
  text && linkTo(searchPage(text), text);

export const when = (at: string) => <time dateTime={at}>{time(at)}</time>;

export const howLongAgo = (at: string) => (
  <time dateTime={at} title={time(at)}>
    {age(at)}
  </time>
);
