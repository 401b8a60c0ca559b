import CompassHeading from 'react-native-compass-heading';
import type { HeadingSource } from '../services/dependencies';

const MIN_HEADING_CHANGE_DEG = 1;

export const createHeadingSource = (): HeadingSource => {
  // The library keeps one callback, and two maps can be mounted in the navigation stack.
  const subscriptions = new Set<{ onHeading: (headingDeg: number) => void }>();

  const publishHeading = ({ heading }: { heading: number }): void => {
    // The library's correction for screen orientation can make the heading negative.
    subscriptions.forEach(({ onHeading }) => onHeading((heading + 360) % 360));
  };

  return {
    watchHeading: onHeading => {
      const subscription = { onHeading };
      subscriptions.add(subscription);
      if (subscriptions.size === 1) {
        // A sensor that fails to start is equivalent to a missing one: no heading is reported.
        CompassHeading.start(MIN_HEADING_CHANGE_DEG, publishHeading).catch(
          () => {},
        );
      }
      return () => {
        if (subscriptions.delete(subscription) && subscriptions.size === 0) {
          CompassHeading.stop();
        }
      };
    },
  };
};
