import { useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { z } from "zod";
import { applyFixesAtom } from "@/atoms/bulk";
import { t } from "@/i18n";
import type { InvalidLine } from "@/utils/coordinates/read-paste";
import { tidyName } from "@/utils/names";
import { TextDialog } from "../text-dialog";
import { WarningStrip } from "../warning-strip";

/** Shows why `line` was rejected. Its action applies the suggested fix or, without one, opens the line for editing. */
export function InvalidLineStrip({ line }: { line: InvalidLine }): ReactNode {
  const applyFixes = useSetAtom(applyFixesAtom);
  const [isEditing, setIsEditing] = useState(false);
  const { lineNo: number, text, problem, fix } = line;
  const reason = t(`coordinates.${problem}`);
  const editLabel = t("bulk.editLine", { number });

  async function saveEdit(editedText: string): Promise<boolean> {
    applyFixes([{ ...line, fix: editedText }]);
    return true;
  }

  return (
    <>
      <WarningStrip
        message={t("bulk.line", { number, reason })}
        detail={tidyName(text) + (fix ? `\n${t("bulk.likely", { text: tidyName(fix) })}` : "")}
        action={
          fix
            ? { label: t("bulk.fixLine", { number }), onPress: () => applyFixes([line]) }
            : { label: editLabel, onPress: () => setIsEditing(true) }
        }
      />
      {isEditing && (
        <TextDialog
          title={editLabel}
          help={reason}
          label={t("bulk.lineText")}
          initial={text}
          schema={z.string()}
          input={{ autoCapitalize: "none", autoCorrect: false }}
          save={saveEdit}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
