import { Text } from 'react-native';
import { type } from '../../styles/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** A problem shown in place and read out. It draws nothing when there is none. */
export default function ErrorText({ children: message, style, ...props }) {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Text role="alert" style={[type.error, style]} {...props}>
      {message}
    </Text>
  );
}
