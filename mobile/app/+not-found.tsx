import { GO_HOME } from '@/components/shell/guard';
import { BlankState, PageTitle, Screen } from '@/components/ui';

export default function UnknownRoute() {
  return (
    <Screen>
      <PageTitle title="Page not found" />
      <BlankState
        icon="explore-off"
        title="Page not found"
        line="This link leads nowhere."
        action={GO_HOME}
      />
    </Screen>
  );
}
