import { RoutedType } from '@/components/schedule-types/routed-type';
import { ShiftTypeEditor } from '@/components/schedule-types/shift-type-editor';

export default function OneShiftType() {
  return (
    <RoutedType among={({ shifts }) => shifts}>
      {(type, all) => <ShiftTypeEditor type={type} all={all} />}
    </RoutedType>
  );
}
