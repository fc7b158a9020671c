import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { Image } from 'react-native';

import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, themed } from '../../components/theme';
import { useWebLink } from '../../components/useWebLink';
import { useHeritageImage } from './useHeritageImage';

const EUROPEANA = 'https://www.europeana.eu';
/** A taller picture is matted, so that it and its credit fit a screen together. */
const NARROWEST = 0.9;

/** A museum's picture with its credit. It arrives late or never, so it belongs last on a screen. */
export function Heritage({ cultureId }: { cultureId: string }): ReactElement | null {
  const styles = useStyles();
  const image = useHeritageImage(cultureId);
  const [isBroken, setBroken] = useState(false);
  const { open, failure } = useWebLink();
  if (!image || isBroken) return null;

  const credit = [image.creator, `${image.institution}, via Europeana`].filter(Boolean).join(' · ');
  const links = [
    { label: image.licenceName, url: image.licenceUrl },
    { label: 'Source', url: image.sourceUrl },
    { label: 'Europeana', url: EUROPEANA },
  ];
  return (
    <Section title="From the collections">
      <Image
        accessible
        role="img"
        aria-label={image.title}
        source={{ uri: image.imageUrl }}
        resizeMode="contain"
        onError={() => setBroken(true)}
        style={[styles.picture, { aspectRatio: Math.max(image.aspectRatio, NARROWEST) }]}
      />
      <Stack>
        <Text preset="label">{image.title}</Text>
        <Text preset="small" color="muted">
          {credit}
        </Text>
        <Stack row wrap style={styles.links}>
          {links.map(({ label, url }) => (
            <Tappable
              key={label}
              accessibilityHint="Opens a web page"
              onPress={() => open(url)}
              style={styles.link}
            >
              <Text preset="label" color="action" style={styles.label}>
                {label}
              </Text>
              <Icon glyph={ExternalLink} color="action" size={14} />
            </Tappable>
          ))}
        </Stack>
      </Stack>
      {failure}
    </Section>
  );
}

const useStyles = themed(colors => ({
  picture: { width: '100%', borderRadius: radius.md, backgroundColor: colors.sunken },
  links: { columnGap: space.lg },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
}));
