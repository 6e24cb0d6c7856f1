import { Notice } from '@/components/Notice';
import { toErrorDescription } from '@/store/errors';
import { useAdapters } from '@/store/hooks';

/** Explains why the camera, a photo or a PDF could not be opened. */
export function SourceErrorNotice({ error }: { error: unknown }) {
  const { links } = useAdapters();
  if (!error) return null;
  const { code, userMessage } = toErrorDescription(error);
  const settingsAction = { label: 'Open phone settings', onPress: () => links.openAppSettings() };
  return (
    <Notice
      tone="danger"
      message={userMessage}
      action={code === 'cameraDenied' ? settingsAction : undefined}
    />
  );
}
