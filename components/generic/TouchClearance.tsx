import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getLatestTouch } from './double-tap-guard';

const CLEARANCE_DP = 32;

type Props = {
  /** Receives the distance by which `children` must move up. */
  onOverlap: (distanceDp: number) => void;
  children: ReactNode;
};

/** Reports when `children` are laid out under the touch that caused them to mount. */
export const TouchClearance = ({
  onOverlap,
  children,
}: Props): ReactElement => {
  const viewRef = useRef<View>(null);
  const [touch] = useState(getLatestTouch);
  const checkOverlap = (): void =>
    viewRef.current?.measureInWindow((_pageX, pageY, _width, height) => {
      const distanceDp = touch
        ? pageY + height + CLEARANCE_DP - touch.pageY
        : 0;
      if (distanceDp >= 1 && distanceDp < height + 2 * CLEARANCE_DP) {
        onOverlap(distanceDp);
      }
    });
  return (
    <View ref={viewRef} onLayout={checkOverlap}>
      {children}
    </View>
  );
};
