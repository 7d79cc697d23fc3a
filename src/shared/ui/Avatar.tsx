import {Image, StyleSheet, View} from 'react-native';

import {tints, type Tone} from '../theme/colors';
import {radii} from '../theme/metrics';
import {fonts} from '../theme/typography';
import {AppText} from './AppText';

const AVATAR_TONES: Tone[] = ['violet', 'teal', 'amber', 'blue', 'magenta', 'green'];
const ARABIC_SCRIPT = /[\u0600-\u06FF]/;

const getInitials = (name: string): string => {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  // Two Arabic initials would join into a word.
  return ARABIC_SCRIPT.test(first) ? first : `${first}${others.at(-1) ?? ''}`.toUpperCase();
};

const getTone = (name: string): Tone => {
  const hash = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'violet';
};

type AvatarProps = {name: string; size?: number; photoUrl?: string};

export const Avatar = ({name, size = 48, photoUrl}: AvatarProps) => {
  const tone = getTone(name);
  return (
    <View
      aria-hidden
      style={[styles.disc, {width: size, height: size, backgroundColor: tints[tone]}]}
    >
      <AppText
        color={tone}
        allowFontScaling={false}
        style={[styles.initials, {fontSize: size * 0.36, lineHeight: size * 0.6}]}
      >
        {getInitials(name)}
      </AppText>
      {photoUrl ? <Image source={{uri: photoUrl}} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  initials: {fontFamily: fonts.bold},
});
