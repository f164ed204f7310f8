import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, TextButton } from '@/components/layout/Buttons';
import { Card } from '@/components/layout/Card';
import { IconTile } from '@/components/layout/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { Notice } from '@/components/layout/Notice';
import { Words } from '@/components/layout/Words';
import { usePalette } from '@/components/themed';
import { PRO_TOOLS } from '@/logic/pro/eligible';
import type { StoreAnswer } from '@/services/billing';
import { useIsPro, useWorkspace } from '@/state/hooks';
import { space } from '@/theme';
import { paywallText as text, toolText } from '@/wording/pro';
import { FEATURE_ICONS } from '../home/Tile';
import { Page } from '../shell/Page';

function Offer() {
  const { purchases } = useWorkspace();
  const [price, setPrice] = useState<string | null>();
  const [answer, setAnswer] = useState<StoreAnswer | null>(null);
  const message = answer && text.answers[answer];

  useEffect(() => {
    void purchases.price().then(setPrice);
  }, [purchases]);

  async function ask(question: 'buy' | 'restore') {
    setAnswer(null);
    if (!price) void purchases.price().then(setPrice);
    setAnswer(await purchases[question]());
  }

  return (
    <>
      {message ? <Notice kind={answer === 'unavailable' ? 'error' : 'warning'} text={message} /> : null}
      {!price && !message && (
        <Words size="note" ink="secondary" centred>
          {price === undefined ? text.fetchingPrice : text.noPrice}
        </Words>
      )}
      <ButtonRow>
        <Button kind="filled" label={text.buy(price)} onPress={() => ask('buy')} />
      </ButtonRow>
      <TextButton label={text.restore} onPress={() => ask('restore')} />
    </>
  );
}

export function PaywallScreen() {
  const { fill } = usePalette();
  const isPro = useIsPro();
  const params = useLocalSearchParams<{ tool?: string }>();
  const wanted = PRO_TOOLS.find((tool) => tool === params.tool);
  if (isPro && wanted) return <Redirect href={`/pro/${wanted}`} />;

  return (
    <Page title={text.title} footer={!isPro && <Offer />}>
      <View style={styles.hero}>
        <View style={styles.icons}>
          {PRO_TOOLS.map((tool) => (
            <IconTile key={tool} name={FEATURE_ICONS[tool]} colour={fill.action} />
          ))}
        </View>
        <Words role="heading" aria-level={2} size="display" strong centred>
          {isPro ? text.unlockedTitle : text.pitch}
        </Words>
        <Words size="body" ink="secondary" centred>
          {isPro ? text.unlockedBody : text.terms}
        </Words>
      </View>
      <Card>
        {PRO_TOOLS.map((tool) => (
          <ListRow
            key={tool}
            icon={FEATURE_ICONS[tool]}
            label={toolText[tool].title}
            detail={toolText[tool].gives}
            onPress={isPro ? () => router.navigate(`/pro/${tool}`) : undefined}
          />
        ))}
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.snug, paddingVertical: space.gutter },
  icons: { flexDirection: 'row', justifyContent: 'center', gap: space.snug, marginBottom: space.snug },
});
