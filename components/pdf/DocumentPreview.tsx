import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUri } from '@/hooks/media/useMediaUri';
import { hasHeader, photosOf, type QuoteDocument } from '@/services/pdf/quoteDocument';
import { palette, size, space } from '@/styles/tokens';
import { FigureRow } from '../data/FigureRow';
import { Pair, Row } from '../layout/Row';
import { AppText, Hint } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { Thumbnail } from '../ui/Thumbnail';

interface DocumentPreviewProps {
  document: QuoteDocument;
}

function Letterhead({ document }: DocumentPreviewProps): ReactElement {
  const logo = useMediaUri(document.logo);
  return (
    <View style={styles.letterhead}>
      {logo ? (
        <Image
          accessible
          accessibilityLabel="Logo"
          source={{ uri: logo }}
          contentFit="contain"
          contentPosition="left"
          style={styles.logo}
        />
      ) : null}
      {document.businessName ? <AppText variant="title">{document.businessName}</AppText> : null}
      {document.businessDetails.length > 0 ? <Hint>{document.businessDetails.join('\n')}</Hint> : null}
    </View>
  );
}

function Lines({ document }: DocumentPreviewProps): ReactElement {
  const hasPhotos = photosOf(document).length > 0;
  return (
    <View style={styles.lines}>
      {document.lines.map(({ name, photo, qty, unitPrice, amount }, position) => (
        <Row key={position} style={styles.line}>
          {hasPhotos ? (
            <View style={styles.photo}>{photo ? <Thumbnail mediaId={photo} size={size.tap} /> : null}</View>
          ) : null}
          <View style={styles.lineText}>
            <AppText>{name}</AppText>
            <FigureRow label={`${qty} × ${unitPrice}`} value={amount} />
          </View>
        </Row>
      ))}
    </View>
  );
}

/** The PDF's content in its order, set for a phone's width: a whole page would be too small to read. */
export function DocumentPreview({ document }: DocumentPreviewProps): ReactElement {
  const { title, customerName, customerContact, dates, steps, total, notes } = document;
  return (
    // It holds no control, so a keyboard needs this stop to scroll it.
    <View testID="document" tabIndex={0} style={cardStyles.card}>
      {hasHeader(document) ? <Letterhead document={document} /> : null}
      <AppText variant="figure" role="heading">
        {title}
      </AppText>
      <View>
        <Hint>Prepared for</Hint>
        <AppText variant="strong">{customerName}</AppText>
        {customerContact ? <Hint>{customerContact}</Hint> : null}
      </View>
      <Pair>
        {dates.map(({ label, value }) => (
          <View key={label} accessible>
            <Hint>{label}</Hint>
            <AppText variant="label">{value}</AppText>
          </View>
        ))}
      </Pair>
      <Lines document={document} />
      {steps.length > 0 ? (
        <View style={styles.steps}>
          {steps.map((step) => (
            <FigureRow key={step.label} {...step} />
          ))}
        </View>
      ) : null}
      <FigureRow total {...total} />
      {notes ? (
        <View>
          <Hint>Notes</Hint>
          <AppText variant="small">{notes}</AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  letterhead: { gap: space.xs, paddingBottom: space.md, borderBottomWidth: 2, borderBottomColor: palette.accent },
  logo: { width: '70%', height: size.thumbnail },
  lines: { gap: space.sm },
  line: { columnGap: space.md, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.cardBorder },
  steps: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.cardBorder },
  photo: { width: size.tap },
  lineText: { flex: 1 },
});
