import type { ReactNode } from 'react';

/** A plain GET form: submitting it loads the scenario by its address. */
export function ScenarioForm(): ReactNode {
  return (
    <form>
      <fieldset>
        <legend>Scenario (replaces the preview’s data)</legend>
        <label>
          Plan
          <select name="plan">
            <option value="steady">Steady taper</option>
            <option value="hard">Hard taper</option>
            <option value="cold">Cold turkey</option>
            <option value="none">None: a new install</option>
          </select>
        </label>
        <label>
          Baseline cans{' '}
          <input name="baseline" type="number" min={0} step={0.5} defaultValue={3} required />
        </label>
        <label>
          Days since Day 1 <input name="days" type="number" min={0} defaultValue={11} required />
        </label>
        <label>
          Cans each past day{' '}
          <input name="cans" type="number" min={0} step={0.5} defaultValue={2} required />
        </label>
        <label>
          Access
          <select name="access">
            <option>active</option>
            <option>expired</option>
          </select>
        </label>
        <button>Load scenario</button>
      </fieldset>
    </form>
  );
}
