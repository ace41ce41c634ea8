import { useSyncExternalStore, type ReactNode } from "react";
import { LOCATION_CHOICES, setSwitch, SWITCHES, watchSwitches } from "./switches";
import "./workbench.css";

function SwitchPanel(): ReactNode {
  const query = new URLSearchParams(useSyncExternalStore(watchSwitches, () => location.search));
  return (
    <aside className="switches">
      <h2>Spotheight</h2>
      <p>
        {query.has("live")
          ? "Heights and tiles come from the real services."
          : "Heights and tiles come from a sample world, with no network."}
      </p>
      {(Object.keys(SWITCHES) as (keyof typeof SWITCHES)[]).map((name) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={query.has(name)}
            onChange={({ target }) => setSwitch(name, target.checked ? "" : null)}
          />
          {SWITCHES[name]}
        </label>
      ))}
      <label>
        Location
        <select
          value={query.get("location") ?? "granted"}
          onChange={({ target }) => setSwitch("location", target.value)}
        >
          {LOCATION_CHOICES.map((choice) => (
            <option key={choice}>{choice}</option>
          ))}
        </select>
      </label>
    </aside>
  );
}

/** On a wide window, puts the app in a phone-sized frame with the switches beside it. */
export function Workbench({ children }: { children?: ReactNode }): ReactNode {
  return (
    <div className="workbench">
      <main className="phone">{children}</main>
      <SwitchPanel />
    </div>
  );
}
