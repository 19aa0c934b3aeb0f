import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text variant="small" tone="error" role="alert">
      {message}
    </Text>
  );
}
