import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { TextButton } from '@/components/layout/Buttons';
import { Card, Heading, useCardStyles } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Notice } from '@/components/layout/Notice';
import { usePalette } from '@/components/themed';
import { PRO_TOOLS } from '@/logic/pro/eligible';
import { CALCULATOR_TYPES } from '@/logic/records/data';
import { useIsPro, useStored, useWorkspace } from '@/state/hooks';
import { typeNames, typeQuestions } from '@/wording/calculators';
import { APP_NAME, commonText, DISCLAIMER } from '@/wording/common';
import { proText, toolText } from '@/wording/pro';
import { ingredientText } from '@/wording/recipes';
import { RecoveryNotice } from '../settings/RecoveryNotice';
import { Page } from '../shell/Page';
import { FEATURE_ICONS, Tile, TileGrid } from './Tile';

function DisclaimerBanner() {
  const { records } = useWorkspace();
  const { disclaimerSeen } = useStored('settings');
  // It goes for now even if the setting cannot be stored.
  const [dismissed, setDismissed] = useState(false);
  if (disclaimerSeen || dismissed) return null;

  function dismiss() {
    setDismissed(true);
    void records.changeSettings({ disclaimerSeen: true });
  }

  return (
    <Notice text={DISCLAIMER}>
      <TextButton label={commonText.dismiss} onPress={dismiss} />
    </Notice>
  );
}

export function HomeScreen() {
  const card = useCardStyles();
  const { swatch, fill } = usePalette();
  const isPro = useIsPro();
  return (
    <Page isTab title={APP_NAME}>
      <RecoveryNotice />
      <DisclaimerBanner />
      <TileGrid>
        {CALCULATOR_TYPES.map((type) => (
          <Tile
            key={type}
            title={typeNames[type]}
            question={typeQuestions[type]}
            icon={FEATURE_ICONS[type]}
            colour={swatch[`${type}Type`]}
            onPress={() => router.navigate(`/${type}`)}
          />
        ))}
      </TileGrid>
      <Card>
        <ListRow
          icon="basket-outline"
          label={ingredientText.title}
          detail={ingredientText.tagline}
          onPress={() => router.navigate('/ingredients')}
        />
      </Card>
      <View style={card.group}>
        <Heading>{proText.section}</Heading>
        <TileGrid>
          {PRO_TOOLS.map((tool) => (
            <Tile
              key={tool}
              title={toolText[tool].title}
              question={toolText[tool].question}
              icon={FEATURE_ICONS[tool]}
              colour={fill.action}
              locked={!isPro}
              onPress={() =>
                router.navigate(isPro ? `/pro/${tool}` : { pathname: '/paywall', params: { tool } })
              }
            />
          ))}
        </TileGrid>
      </View>
    </Page>
  );
}
