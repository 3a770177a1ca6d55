import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Callout, Column, ConfirmDialog } from '../../../components';
import { Header } from '../../../navigation/Header';
import { SPACE, themedStyles } from '../../../theme';
import { PageReview } from './PageReview';
import { PageStrip } from './PageStrip';
import type { Photo } from './photos';
import { Viewfinder } from './Viewfinder';

/** Few enough to fit in a CV's 5 MB. */
const MAX_PAGES = 8;
/** On a shorter screen the hint and the pages take turns, to leave the viewfinder its room. */
const ROOMY_HEIGHT = 700;

interface Props {
  title: string;
  hint: string;
  /** Why the pages could not be used. They stay, to be changed. */
  error: string | undefined;
  /** Those of a scan that was interrupted. */
  firstPages: Photo[];
  onPages(pages: Photo[]): void;
  onDone(pages: Photo[]): Promise<void>;
  onClose(): void;
}

/** Covers the screen while pages are photographed, retaken, reordered and removed. */
export function Scanner({
  title,
  hint,
  error,
  firstPages,
  onPages,
  onDone,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const roomy = height / fontScale >= ROOMY_HEIGHT;
  const [pages, setPages] = useState(firstPages);
  /** The page on show or, while `shooting`, the one that the next photo becomes. */
  const [{ index, shooting }, setView] = useState({ index: 0, shooting: pages.length === 0 });
  const [leaving, setLeaving] = useState(false);
  const [busy, setBusy] = useState(false);

  const others = pages.filter((_, at) => at !== index);
  const leave = (): void => (pages.length > 0 ? setLeaving(true) : onClose());

  function change(changed: Photo[]): void {
    setPages(changed);
    onPages(changed);
  }

  function place(photo: Photo, at: number): void {
    change([...others.slice(0, at), photo, ...others.slice(at)]);
    const goesOn = at === pages.length && at + 1 < MAX_PAGES;
    setView({ index: goesOn ? at + 1 : at, shooting: goesOn });
  }

  function remove(): void {
    change(others);
    setView({ index: others.length, shooting: true });
  }

  function finish(): void {
    setBusy(true);
    void onDone(pages).then(() => setBusy(false));
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={leave}>
      <Portal.Host>
        <Header title={title} onBack={leave} />
        <Column grow style={[styles.page, { paddingBottom: bottom + SPACE.lg }]}>
          {shooting ? (
            <Viewfinder
              hint={roomy || pages.length === 0 ? hint : null}
              busy={busy}
              onBusy={setBusy}
              onPhoto={(photo) => place(photo, index)}
            />
          ) : (
            <PageReview
              pages={pages}
              index={index}
              onMove={(to) => place(pages[index]!, to)}
              onRetake={() => setView({ index, shooting: true })}
              onRemove={remove}
            />
          )}
          {(roomy || pages.length > 0) && (
            <PageStrip
              pages={pages}
              current={index}
              hasRoom={pages.length < MAX_PAGES}
              onChoose={(at) => busy || setView({ index: at, shooting: at === pages.length })}
            />
          )}
          {error ? <Callout mood="danger" text={error} /> : null}
          <Button
            label={t('uploads.camera.use', { count: Math.max(1, pages.length) })}
            disabled={busy || pages.length === 0}
            onPress={finish}
          />
        </Column>
        <ConfirmDialog
          destructive
          visible={leaving}
          title={t('uploads.camera.leave.title')}
          body={t('uploads.camera.leave.body')}
          confirm={t('common.unsaved.leave')}
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      </Portal.Host>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { padding: SPACE.lg, backgroundColor: theme.background },
}));
