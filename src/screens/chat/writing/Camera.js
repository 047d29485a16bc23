import { JPEG_QUALITY } from '@cadran/common/uploads.js';
import { Camera as Device, CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonPair, IconButton } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADIUS, SPACE, THEMES } from '../../../constants/themes.js';
import { useAction } from '../../../hooks/useAction.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useT } from '../../../hooks/useT.js';
import { usePlatform } from '../../../platform/context.js';
import { Denied } from './Denied.js';
import { useMadeFile } from './useMadeFile.js';

const SHOT = { quality: JPEG_QUALITY, imageType: 'jpg' };

// A browser's camera says that it is ready a moment before it has a picture.
const shoot = (camera, tries = 20) =>
  camera.takePictureAsync(SHOT).catch(async (error) => {
    if (error.code !== 'ERR_CAMERA_NOT_READY' || tries === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return shoot(camera, tries - 1);
  });

/** Takes a photo, shows it, and sends it. */
export function Camera({ onSend, onClose }) {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const madeFile = useMadeFile();
  const { isWide } = useLayout();
  const isWebcam = usePlatform().atDesk && isWide;
  const camera = useRef();
  const [stage, setStage] = useState('asking');
  const [isFront, setIsFront] = useState(false);
  const [{ photo, hasFailed }, setShot] = useState({});

  useEffect(() => {
    Device.requestCameraPermissionsAsync().then(({ granted }) => setStage(granted ? 'starting' : 'denied'));
  }, []);

  const shutter = useAction(
    async () => {
      const { uri } = await shoot(camera.current);
      setShot({ photo: { uri, file: await madeFile(uri, 'image/jpeg', t('chat.files.photo')) } });
    },
    () => setShot({ hasFailed: true }),
  );

  function retake() {
    photo?.file.discard();
    setShot({});
  }

  function close() {
    retake();
    onClose();
  }

  function send() {
    onClose();
    onSend(photo.file);
  }

  if (stage === 'asking') return null;
  if (stage === 'denied') return <Denied title={t('chat.noCamera')} onClose={onClose} />;
  return (
    <Modal aria-label={t('uploads.fromCamera')} onRequestClose={close}>
      <ThemeProvider theme={THEMES.dark}>
        <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
          <View style={isWebcam ? styles.whole : styles.fill}>
            <CameraView
              ref={camera}
              facing={isFront ? 'front' : 'back'}
              onCameraReady={() => setStage((before) => (before === 'denied' ? before : 'ready'))}
              onMountError={() => setStage('denied')}
              style={styles.fill}
            />
            {photo && (
              <Image
                alt={t('chat.files.photo')}
                source={photo.uri}
                contentFit="contain"
                cachePolicy="none"
                style={styles.photo}
              />
            )}
          </View>
          {hasFailed && <Notice tone="red" message={t('chat.notTaken')} />}
          <View style={styles.controls}>
            {photo ? (
              <View style={styles.fill}>
                <ButtonPair
                  secondary={{ label: t('chat.retake'), onPress: retake }}
                  primary={{ once: true, icon: 'send', label: t('chat.send'), onPress: send }}
                />
              </View>
            ) : (
              <>
                <IconButton icon="close" label={t('uploads.close')} onPress={close} />
                <Touchable
                  once
                  aria-label={t('chat.shutter')}
                  disabled={stage !== 'ready' || shutter.busy}
                  onPress={shutter.onPress}
                  style={styles.shutter}
                />
                <IconButton
                  icon="camera-flip-outline"
                  label={t('chat.flip')}
                  onPress={() => setIsFront(!isFront)}
                />
              </>
            )}
          </View>
        </View>
      </ThemeProvider>
    </Modal>
  );
}

const { background, onBackground, outline } = THEMES.dark.colors;

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: background },
  fill: { flex: 1 },
  // Filling a wide window would crop the viewfinder, and the photo would hold more than was seen.
  whole: { height: '70%', maxWidth: '100%', aspectRatio: 4 / 3, alignSelf: 'center' },
  photo: { position: 'absolute', inset: 0, backgroundColor: background },
  controls: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    height: 112,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingHorizontal: SPACE.md,
  },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.round,
    borderWidth: 6,
    borderColor: outline,
    backgroundColor: onBackground,
  },
});
