import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useDispatch } from 'react-redux';
import { useMay, useMe } from '../../hooks/useMe.js';
import { askAssistant } from '../../store/assistantApi.js';

/** Gives the function that asks a question from another screen and shows the answer, if there is anyone to ask. */
export function useAskAssistant() {
  const may = useMay();
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const { hasAssistant } = useMe().workspace;

  function ask(question) {
    dispatch(askAssistant({ id: randomUUID(), ...question }));
    navigate('Assistant');
  }

  return hasAssistant && may('assistant.edit') ? ask : null;
}
