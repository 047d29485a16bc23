import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACE, TOUCH } from '../../constants/themes.js';
import { useT } from '../../hooks/useT.js';

/** The way down to a folder. Each step above it calls `onOpen` with its id, the top with none. */
export function Breadcrumbs({ folder, onOpen }) {
  const t = useT();
  const line = useRef();
  const steps = [{ name: t('files.title') }, ...(folder ? [...folder.path, folder] : [])];
  return (
    <ScrollView
      ref={line}
      horizontal
      role="navigation"
      aria-label={t('files.path')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => line.current.scrollToEnd({ animated: false })}
      style={styles.line}
      contentContainerStyle={styles.steps}
    >
      {steps.map(({ id, name }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Fragment key={index}>
            <Touchable onPress={isLast ? undefined : () => onOpen(id)} style={styles.step}>
              <Text variant="labelLarge" tone={isLast ? undefined : 'blue'} numberOfLines={1}>
                {name}
              </Text>
            </Touchable>
            {!isLast && <Icon name="chevron-right" size={18} />}
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0, marginVertical: -SPACE.sm },
  steps: { alignItems: 'center' },
  step: {
    minWidth: TOUCH,
    maxWidth: 170,
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
  },
});
