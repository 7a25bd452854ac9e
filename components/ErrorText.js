import { useEffect } from 'react';
import { Text } from 'react-native';
import { type } from '../styles/theme';
import { announce } from './announce';

/** A problem shown in place and read out. It draws nothing when there is none. */
export default function ErrorText({ children: message, style, ...props }) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" style={[type.error, style]} {...props}>
      {message}
    </Text>
  );
}
