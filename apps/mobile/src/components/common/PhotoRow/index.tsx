import { PHOTO_LIMITS } from '@smart-gas-meter/domain/complaintInput';
import { Children, type ReactNode } from 'react';
import Across from '../Across';
import Down from '../Down';

/** Keeps a place for every photo that a complaint can have, so tiles are one size however many there are. */
const PhotoRow = ({ children }: { children: ReactNode }) => {
  const tiles = Children.toArray(children);
  return (
    <Across align="flex-start">
      {Array.from({ length: PHOTO_LIMITS.count }, (_, place) => (
        <Down key={place} grow>
          {tiles[place]}
        </Down>
      ))}
    </Across>
  );
};

export default PhotoRow;
