import type { BillingPeriod } from "@/types/entitlement";

export const PERIOD_LABELS: Record<BillingPeriod, { name: string; unit: string }> = {
  yearly: { name: "Yearly", unit: "a year" },
  monthly: { name: "Monthly", unit: "a month" },
};
