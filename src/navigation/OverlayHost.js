import { ActionMenu } from '../components/overlays/ActionMenu';
import { Dialog } from '../components/overlays/Dialog';
import { Toast } from '../components/overlays/Toast';
import { useOverlayStore } from '../stores/overlayStore';

export function OverlayHost() {
  const { dialog, menu, toast } = useOverlayStore();
  return (
    <>
      {menu && <ActionMenu {...menu} />}
      {dialog && <Dialog {...dialog} />}
      {toast && <Toast {...toast} />}
    </>
  );
}
