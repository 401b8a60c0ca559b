import CompassHeading from 'react-native-compass-heading';
import type { HeadingSource } from '../services/dependencies';
import { logError } from '../services/errors';

const MIN_HEADING_CHANGE_DEG = 1;

/** Reports magnetic north. The library keeps one callback, so at most one watch may exist at a time. */
export const headingSource: HeadingSource = {
  watchHeading: onHeading => {
    // The library's correction for screen orientation can make the heading negative.
    const handleUpdate = ({ heading }: { heading: number }): void =>
      onHeading((heading + 360) % 360);
    // A sensor that fails to start is equivalent to a missing one: no heading is reported.
    CompassHeading.start(MIN_HEADING_CHANGE_DEG, handleUpdate).catch(
      (error: unknown) => logError('start the compass', error),
    );
    return () => CompassHeading.stop();
  },
};
