import { useState } from 'react';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { ImageProps } from 'react-native';
import { useServices } from '../app/app-context';

type Props = Omit<ImageProps, 'source'> & {
  localUri: string;
  /** Replaces a photo whose file is missing or unreadable. */
  fallback: ReactElement;
};

export const PhotoImage = ({
  localUri,
  fallback,
  ...imageProps
}: Props): ReactElement => {
  const uri = useServices().finds.getPhotoUri(localUri);
  // `Image` reports no error for an empty URI.
  const [failedUri, setFailedUri] = useState('');
  return uri === failedUri ? (
    fallback
  ) : (
    <Image source={{ uri }} onError={() => setFailedUri(uri)} {...imageProps} />
  );
};
