import { setPhotoPermission } from '../browser/browserPhotos';
import { DevButton } from './DevButton';

export function PermissionControls() {
  return (
    <section>
      <h2>Permissions</h2>
      <DevButton label="Allow photos" action={() => setPhotoPermission('granted')} />
      <DevButton label="Deny photos" action={() => setPhotoPermission('denied')} />
    </section>
  );
}
