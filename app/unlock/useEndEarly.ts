import { MAX_BALANCE } from "@/domain/ledger";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useStoreActions } from "@/hooks/useStore";
import { useToast } from "@/hooks/useToast";
import type { Refund } from "@/store/actions/syncShield";
import { formatCount } from "@/utils/formatting";

function describeRefund({ unusedMinutes, creditedMinutes }: Refund): string {
  if (unusedMinutes === 0) return "Locked again.";
  const summary = `Locked again. You got ${formatCount(creditedMinutes, "minute")} back`;
  return creditedMinutes < unusedMinutes
    ? `${summary}, since your balance stops at ${MAX_BALANCE}.`
    : `${summary}.`;
}

/** Returns the handler of an "End early" button. It reports what was really refunded. */
export function useEndEarly(): () => void {
  const { endUnlockEarly } = useStoreActions();
  const showToast = useToast();
  const [endEarly] = useAsyncAction(async () => {
    const refund = await endUnlockEarly();
    if (refund) showToast({ text: describeRefund(refund), tone: "primary" });
  });
  return endEarly;
}
