// The renewal terms and the legal links that App Review asks for beside a subscription.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { buildConfig } from '../../constants/config';
import { gap, hue } from '../../constants/tokens';
import { Label } from '../common/Label';
import { Tappable } from '../common/Tappable';

const LINKS = [
  { name: 'privacy', url: buildConfig.privacyPolicyUrl },
  { name: 'termsOfUse', url: buildConfig.termsUrl },
] as const;

export const SmallPrint: React.FC = () => {
  const { t } = useTranslation();
  return (
    <View>
      <Label variant="caption" colour={hue.softInk} style={styles.terms}>
        {t('pro.smallPrint')}
      </Label>
      <View style={styles.links}>
        {LINKS.filter(({ url }) => url).map(({ name, url }) => (
          <Tappable
            key={name}
            role="link"
            onPress={() => Linking.openURL(url)}
            style={styles.link}
          >
            <Label variant="control" colour={hue.accentInk}>
              {t(`pro.${name}`)}
            </Label>
          </Tappable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  terms: { textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: gap.l,
  },
  link: { justifyContent: 'center' },
});
