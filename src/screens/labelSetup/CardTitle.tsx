import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';

export function CardTitle({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View>
      <AppText role="heading" variant="row">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="monoSmall" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}
