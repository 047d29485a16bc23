import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { shallowEqual, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { useT } from '../../hooks/useT.js';
import { UploadList } from './Uploads.js';

const LINE = 3;

function percentSent({ uploads }) {
  const going = uploads.filter(({ state }) => state === 'pending');
  const total = (field) => going.reduce((sum, upload) => sum + (upload[field] ?? 0), 0);
  return going.length > 0 ? Math.floor((100 * total('offset')) / (total('size') || 1)) : null;
}

// It takes no room, so nothing moves under a thumb when an upload starts or ends.
function ProgressLine() {
  const t = useT();
  const { color, tint } = useTheme().tones.blue;
  const percent = useSelector(percentSent);
  if (percent === null) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('uploads.sending')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: tint }]}
    >
      <View style={[styles.sent, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

function Refused({ uploads }) {
  const t = useT();
  const { tones } = useTheme();
  const [open, setOpen] = useState(false);
  const label = t('uploads.failed', { count: uploads.length });
  return (
    <View style={{ backgroundColor: tones.red.tint }}>
      <Button
        look="plain"
        tone="red"
        icon="alert-circle-outline"
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={label} closeLabel={t('uploads.close')} onClose={() => setOpen(false)}>
          <ScrollView>
            <UploadList uploads={uploads} />
          </ScrollView>
        </Dialog>
      )}
    </View>
  );
}

/** On every screen: how far the uploads have come, and those that failed with no form to say so. */
export function UploadsSign() {
  const refused = useSelector(
    ({ uploads }) => uploads.filter(({ state, record }) => state === 'failed' && record),
    shallowEqual,
  );
  return (
    <>
      <ProgressLine />
      {refused.length > 0 && <Refused uploads={refused} />}
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: LINE, marginTop: -LINE },
  sent: { height: LINE, minWidth: '3%' },
});
