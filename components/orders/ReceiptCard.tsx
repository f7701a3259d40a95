import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReceiptText } from '../../utils/receiptText';
import { DestinationFlag } from '../destination/DestinationFlag';
import { Card, DashedRule, Text } from '../ui';

export function ReceiptCard({ text }: { text: ReceiptText }): ReactElement {
  const { lines, tax, total, fields } = text;
  return (
    <>
      <Card className="gap-3">
        {lines.map((line, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <DestinationFlag destinationId={line.destinationId} size={42} />
            <View className="flex-1">
              <View className="flex-row items-baseline gap-3">
                <Text variant="subheading" className="flex-1">
                  {line.title}
                </Text>
                <Text weight="medium">{line.amount}</Text>
              </View>
              <Text variant="detail" color="muted">
                {line.description}
              </Text>
            </View>
          </View>
        ))}
        <View className="flex-row gap-3">
          <Text variant="detail" color="muted" className="flex-1">
            {tax.name}
          </Text>
          <Text variant="detail" color="muted">
            {tax.value}
          </Text>
        </View>
        <DashedRule />
        <View className="flex-row items-center gap-3">
          <Text variant="subheading" className="flex-1">
            {total.name}
          </Text>
          <Text variant="headline">{total.value}</Text>
        </View>
      </Card>
      <View className="gap-3 rounded-card bg-surface-muted p-4">
        {fields.map(({ name, value }) => (
          <View key={name}>
            <Text variant="caption">{name}</Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
