import { Text } from '../Text';

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text variant="secondary" tone="danger" role="alert" aria-live="polite" className="px-2">
      {message}
    </Text>
  );
}
