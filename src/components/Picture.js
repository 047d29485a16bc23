import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

/** An image from the server that fills its parent. With none, or one that doesn't load, its children show. */
export function Picture({ url, children }) {
  const server = useSelector((state) => state.session.server);
  const attempt = useSelector((state) => url && `${url} ${state.status.online}`);
  const [failed, setFailed] = useState(null);
  if (!url || failed === attempt) return children;
  return (
    <Image
      accessibilityLabel=""
      source={server + url}
      recyclingKey={url}
      // A copy on disk would outlast signing out.
      cachePolicy="memory"
      onError={() => setFailed(attempt)}
      style={StyleSheet.absoluteFill}
    />
  );
}
