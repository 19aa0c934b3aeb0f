import { ProOnly } from '@/components/pro/ProOnly';
import { BoxLureForm } from '@/components/tackleBox/BoxLureForm';

export default function NewBoxLureRoute() {
  return (
    <ProOnly feature="box">
      <BoxLureForm savedLure={null} />
    </ProOnly>
  );
}
