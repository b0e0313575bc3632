import type { PhotoAngle } from '@vanround/contract';
import Svg, { G, Path } from 'react-native-svg';
import { FIXED_COLORS } from '../../../shared/theme/theme';

function createCirclePath(
  centerX: number,
  centerY: number,
  radius: number,
): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`;
}

const SIDE_PATHS = [
  'M38 196H16q-8 0-8-8v-24q0-10 10-14l22-9 36-52q6-9 18-9h188q10 0 10 10v98q0 8-8 8h-26a26 26 0 0 0-52 0H90a26 26 0 0 0-52 0',
  'M86 96h24v42H57zM122 84v106M196 84v106',
  createCirclePath(64, 198, 19),
  createCirclePath(232, 198, 19),
];

const WHEELS_PATH = 'M58 258v22h34v-22M208 258v22h34v-22';

/** Paths in a 300 x 300 view box. `right` is `left`, mirrored. */
const OUTLINE_PATHS: Record<PhotoAngle, string[]> = {
  front: [
    'M88 22h124q22 0 25 22l13 106v98q0 10-10 10H60q-10 0-10-10v-98L63 44q3-22 25-22z',
    'M80 68h140l10 72H70zM50 108H30v36h20M250 108h20v36h-20',
    'M62 172h34v20H62zM204 172h34v20h-34zM112 174h76v34h-76zM120 226h60v16h-60z',
    WHEELS_PATH,
  ],
  back: [
    'M78 22h144q20 0 22 20l6 108v98q0 10-10 10H60q-10 0-10-10v-98l6-108q2-20 22-20z',
    'M150 30v200M52 232h196M58 156h14v56H58zM228 156h14v56h-14zM86 194h52v16H86z',
    WHEELS_PATH,
  ],
  left: SIDE_PATHS,
  right: SIDE_PATHS,
  dashboard: [
    'M14 200v-44q0-74 74-74h124q74 0 74 74v44q0 14-14 14H28q-14 0-14-14z',
    createCirclePath(72, 152, 42),
    createCirclePath(228, 152, 42),
    'M126 130h48v46h-48zM72 152l-20-20M228 152l16-24',
  ],
  cargo: [
    'M62 40h176v216H62zM108 88h84v110h-84zM62 256l46-58M238 256l-46-58',
    'M62 40L14 20v256l48-20M238 40l48-20v256l-48-20',
  ],
};

export function VanOutline({ angle }: { angle: PhotoAngle }) {
  const path = OUTLINE_PATHS[angle].join('');
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 300">
      <G
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray="6 6"
        transform={
          angle === 'right' ? 'translate(300 0) scale(-1 1)' : undefined
        }
      >
        {/* The dark stroke keeps the outline visible on a white van. */}
        <Path d={path} stroke={FIXED_COLORS.cameraScrim} strokeWidth={4} />
        <Path d={path} stroke={FIXED_COLORS.white} strokeWidth={2} />
      </G>
    </Svg>
  );
}
