import { LIMITS } from '@cadran/common/limits.js';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useT } from '../../hooks/useT.js';
import { usePlatform } from '../../platform/context.js';
import { sendImport } from '../../store/imports.js';
import { describeError } from '../../utils/errors.js';

/** A chosen `file`, then its `preview` or `failure`, and once it is confirmed what was `done`. */
export function useImport(kind, period, options) {
  const t = useT();
  const dispatch = useDispatch();
  const { uploads } = usePlatform();
  const [file, setFile] = useState(null);
  const [answer, setAnswer] = useState(null);
  const [done, setDone] = useState(null);
  const question = useMemo(() => ({ file, period }), [file, period]);
  const { preview, error } = answer?.question === question ? answer : {};
  const checkAgain = async () => setFile((chosen) => chosen && { ...chosen });

  useEffect(() => {
    if (!question.file?.bytes) return undefined;
    let isWanted = true;
    dispatch(sendImport(kind, question.file.bytes, { period: question.period, dryRun: true })).then(
      (reply) => isWanted && setAnswer({ question, preview: reply }),
      (refusal) => isWanted && setAnswer({ question, error: refusal }),
    );
    return () => void (isWanted = false);
  }, [dispatch, kind, question]);

  async function choose() {
    const [picked] = await uploads.pick('table');
    if (!picked) return;
    const { name, size, content, discard } = picked;
    try {
      if (size > LIMITS.importBytes) setFile({ name, fault: t('imports.tooLarge') });
      else setFile({ name, bytes: new Uint8Array(await content.arrayBuffer()) });
    } catch {
      setFile({ name, fault: t('imports.unreadable') });
    } finally {
      discard?.();
    }
  }

  const confirm = useAction(() =>
    dispatch(sendImport(kind, file.bytes, { period, ...options })).then(setDone, (refusal) => {
      // The company has changed since the preview.
      if (refusal.fields) checkAgain();
      throw refusal;
    }),
  );

  return {
    ...{ file, preview, done, confirm, checkAgain },
    choose: useAction(choose).onPress,
    failure: file?.fault ?? (error && describeError(error, t)),
    mayPass: error && error.code !== 'import_file',
  };
}
