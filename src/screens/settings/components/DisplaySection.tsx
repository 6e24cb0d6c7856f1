import Droplet from 'lucide-react-native/icons/droplet';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Weight from 'lucide-react-native/icons/weight';

import { ListSection } from '@/components/list/ListSection';
import { PreferenceRow } from '@/components/list/PreferenceRow';

export function DisplaySection() {
  return (
    <ListSection title="Display">
      <PreferenceRow
        name="theme"
        icon={SunMoon}
        title="Theme"
        options={[
          { value: 'system', label: 'Automatic' },
          { value: 'light', label: 'Light' },
          { value: 'dark', label: 'Dark' },
        ]}
      />
      <PreferenceRow
        name="weightUnit"
        icon={Weight}
        title="Weight unit"
        options={[
          { value: 'kg', label: 'kg' },
          { value: 'lb', label: 'lb' },
        ]}
      />
      <PreferenceRow
        name="glucoseUnit"
        icon={Droplet}
        title="Glucose unit"
        options={[
          { value: 'mg/dL', label: 'mg/dL' },
          { value: 'mmol/L', label: 'mmol/L' },
        ]}
      />
    </ListSection>
  );
}
