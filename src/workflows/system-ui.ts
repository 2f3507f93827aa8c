import type { Services } from '@/services/services';

type SystemUiServices = Pick<
  Services,
  'billing' | 'documentPicker' | 'imagePicker' | 'notifications' | 'shareSheet'
>;

/** Calls `openSystemUi`, and treats the system UI as open until its promise settles. */
export type SystemUiRunner = <Result>(openSystemUi: () => Promise<Result>) => Promise<Result>;

/**
 * Returns `services` with every call that can open system UI routed through `runSystemUi`. Android
 * reports the app as backgrounded under such UI, so the app lock allows it more time.
 */
export function trackSystemUi<AllServices extends SystemUiServices>(
  services: AllServices,
  runSystemUi: SystemUiRunner,
): AllServices {
  const { billing, documentPicker, imagePicker, notifications, shareSheet } = services;
  const trackedServices: SystemUiServices = {
    billing: {
      ...billing,
      requestPurchase: () => runSystemUi(billing.requestPurchase),
      restorePurchases: () => runSystemUi(billing.restorePurchases),
    },
    documentPicker: { pickDocument: () => runSystemUi(documentPicker.pickDocument) },
    imagePicker: {
      ...imagePicker,
      pickImage: (source) => runSystemUi(() => imagePicker.pickImage(source)),
    },
    notifications: {
      ...notifications,
      requestPermission: () => runSystemUi(notifications.requestPermission),
    },
    shareSheet: {
      shareFile: (path, mimeType) => runSystemUi(() => shareSheet.shareFile(path, mimeType)),
    },
  };
  return { ...services, ...trackedServices };
}
