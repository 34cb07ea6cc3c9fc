import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Coat } from './coats';

const MUZZLE = '#fffaf0';
const INK = '#252b26';

/** A square drawing with a transparent background, whose chest ends at the bottom edge. */
export function DogDrawing({ coat, size }: { coat: Coat; size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Path d="M30 120c0-24 11-36 30-36s30 12 30 36z" fill={coat.fur} />
      <Path d="M49 120c0-14 4-22 11-22s11 8 11 22z" fill={MUZZLE} />
      <Path d="M38 88q22 14 44 0l3 7q-25 15-50 0z" fill={coat.collar} />
      <Circle cx={60} cy={104} r={4.5} fill="#f0c46a" />
      <Path d="M60 20c20 0 30 14 30 34S78 91 60 91 30 74 30 54s10-34 30-34z" fill={coat.fur} />
      <Path
        d="M60 28c4 0 4 20 7 26 9 4 13 10 13 18 0 12-9 19-20 19s-20-7-20-19c0-8 4-14 13-18 3-6 3-26 7-26z"
        fill={MUZZLE}
      />
      <Path
        d="M41 24C24 20 12 44 14 64c1 12 13 13 17 2 4-12 2-28 10-42zM79 24c17-4 29 20 27 40-1 12-13 13-17 2-4-12-2-28-10-42z"
        fill={coat.ears}
      />
      <Circle cx={46} cy={51} r={3.8} fill={INK} />
      <Circle cx={74} cy={51} r={3.8} fill={INK} />
      <Circle cx={47.2} cy={49.7} r={1.2} fill="#ffffff" />
      <Circle cx={75.2} cy={49.7} r={1.2} fill="#ffffff" />
      <Path d="M55 76h10v5a5 5 0 0 1-10 0z" fill="#e98970" />
      <Path d="M60 59c6 0 8 2 8 4 0 4-5 7-8 7s-8-3-8-7c0-2 2-4 8-4z" fill={INK} />
      <Path
        d="M60 69v3m-11 1c3 5 9 4 11-1 2 5 8 6 11 1"
        fill="none"
        stroke={INK}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
