import {ConfirmHost} from '../../controls/confirm';
import {ToastHost} from '../../controls/toast';

export default function Hosts() {
  return (
    <>
      <ConfirmHost />
      <ToastHost />
    </>
  );
}
