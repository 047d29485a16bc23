import { splitAtMentions } from '@cadran/common/chat/messages.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Link, WithLinks } from '../../../components/LinkedText.js';
import { Text } from '../../../components/Text.js';

function Mention({ id, name }) {
  const { navigate } = useNavigation();
  return (
    <Link address={`/app/directory/${id}`} onOpen={() => navigate('Profile', { id })} style={styles.mention}>
      {`@${name}`}
    </Link>
  );
}

export const Words = ({ text, names }) =>
  splitAtMentions(text).map((piece, index) =>
    index % 2 === 0 ? (
      <WithLinks key={index} text={piece} />
    ) : (
      <Mention key={index} id={piece} name={names[piece] ?? ''} />
    ),
  );

export const Paragraph = (props) => <Text variant="bodyLarge" style={styles.paragraph} {...props} />;

const styles = StyleSheet.create({
  paragraph: { lineHeight: 22 },
  mention: { fontWeight: '700', textDecorationLine: 'none' },
});
