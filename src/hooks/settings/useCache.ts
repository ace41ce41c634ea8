import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { askAtom, noticeAtom } from "@/atoms/prompts";
import { succeeds } from "@/atoms/saving";
import { storageAtom } from "@/atoms/services";
import { elevationUrlAtom } from "@/atoms/settings";
import { t } from "@/i18n";
import { formatNumber } from "@/utils/format";

interface Cache {
  description: string;
  damaged: boolean;
  clear: () => Promise<void>;
}

export function useCache(): Cache {
  const { cache } = useAtomValue(storageAtom);
  const ask = useSetAtom(askAtom);
  const notify = useSetAtom(noticeAtom);
  // Counted afresh each time the screen comes to the front.
  const { data, isError, refetch } = useQuery({
    queryKey: ["cache-size", useAtomValue(elevationUrlAtom)],
    queryFn: cache.count,
    enabled: useIsFocused(),
    staleTime: 0,
  });

  async function clear(): Promise<void> {
    const answer = await ask({
      title: t("settings.cache.question"),
      message: t("settings.cache.message"),
      answers: [{ id: "clear", label: t("settings.cache.clear"), tone: "danger" }],
    });
    if (!answer) return;
    notify({ message: t((await succeeds(cache.clear)) ? "settings.cache.cleared" : "settings.cache.failed") });
    await refetch();
  }

  const pending = t(isError ? "storage.readFailed" : "common.loading");
  return {
    description: data ? t("settings.cache.size", { count: data.value, figure: formatNumber(data.value) }) : pending,
    damaged: Boolean(data?.unreadable),
    clear,
  };
}
