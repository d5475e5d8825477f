import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type ProcedureLink, resolveQrPayload } from '../../domain/qrPayload';
import { useCloseSheets } from '../../shared/components/sheets/SheetProvider';
import { useToast } from '../../shared/components/ToastProvider';
import { useShopStore } from '../../shared/contexts';
import type { RootParamList } from '../../shared/routes';
import type { PendingLink } from '../usePendingLink';

type RootContainer = NavigationContainerRef<RootParamList>;

/** Screens that hold no work in progress, so a link may close them. */
const READ_ONLY_ROUTE_NAMES: readonly string[] = [
  'Tabs',
  'Viewer',
  'MediaViewer',
  'ShopTypeList',
  'TemplateList',
  'TemplatePreview',
  'LearnerList',
  'LearnerDetail',
  'About',
  'Licenses',
] satisfies (keyof RootParamList)[];

/** Back leads to the Library, unless work is in progress: that stays mounted under the viewer. */
function openProcedureLink(container: RootContainer, link: ProcedureLink): void {
  const routes = container.getRootState()?.routes ?? [];
  if (routes.every((route) => READ_ONLY_ROUTE_NAMES.includes(route.name))) {
    container.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }));
  }
  Keyboard.dismiss();
  container.dispatch(StackActions.push('Viewer', link));
}

/** Opens `pendingLink`, or shows the rejection reason. `container` is null until the navigator is ready. */
export function useLinkNavigation(
  container: RootContainer | null,
  pendingLink: PendingLink | null,
): void {
  const { t } = useTranslation();
  const store = useShopStore();
  const showToast = useToast();
  const closeSheets = useCloseSheets();

  useEffect(() => {
    if (!container || !pendingLink) {
      return;
    }
    pendingLink.markHandled();
    // Sheets are drawn above the navigator, so one would cover the viewer or the toast.
    closeSheets();
    const payload = resolveQrPayload(pendingLink.url, store.getState());
    if (payload.kind === 'procedure') {
      openProcedureLink(container, payload.link);
    } else {
      const reason = payload.kind === 'rejected' ? payload.reason : 'foreign';
      showToast(t(`scan.rejection.${reason}`), 'error');
    }
  }, [closeSheets, container, pendingLink, showToast, store, t]);
}
