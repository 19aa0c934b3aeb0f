import { ProOnly } from '@/components/pro/ProOnly';
import { TackleBox } from '@/components/tackleBox/TackleBox';

export default function TackleBoxRoute() {
  return (
    <ProOnly feature="box">
      <TackleBox />
    </ProOnly>
  );
}
