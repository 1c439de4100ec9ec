.report-period {
  gap: 0.5rem;
}
.report-period select,
.report-period-name {
  width: auto;
  min-height: 2.75rem;
  padding-inline: 1rem 2.25rem;
  border-radius: 1.375rem;
  background-color: var(--surface);
}
.report-period-name {
  display: flex;
  align-items: center;
  padding-inline: 1rem;
}

.report-table table {
  min-width: 0;
}
.report-table :is(th, td) {
  padding-block: 0.5rem;
}
.report-table thead th {
  white-space: normal;
  vertical-align: bottom;
}
.report-table tbody th {
  min-width: 7rem;
  font-weight: inherit;
}
.report-table p {
  margin-top: 0.5rem;
}
.report-total {
  font-weight: 600;
}

.overview-columns {
  align-items: stretch;
}

.step-chart {
  --plot-height: 11rem;
  display: flex;
  gap: 0.5rem;
  padding-top: 1.25rem;
  color: var(--text-muted);
  font-size: 0.75rem;
}
.step-chart-axis {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  height: var(--plot-height);
  text-align: right;
  line-height: 0;
}
.step-chart ol {
  --line: linear-gradient(var(--border), var(--border));
  display: flex;
  flex: 1;
  min-width: 0;
  margin: 0;
  padding: 0;
  list-style: none;
  background:
    var(--line) 0 0 / 100% 1px no-repeat,
    var(--line) 0 calc(var(--plot-height) / 2) / 100% 1px no-repeat,
    var(--line) 0 var(--plot-height) / 100% 1px no-repeat;
}
.step-chart li {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 0.5rem;
  min-width: 0;
  white-space: nowrap;
}
.step-chart svg {
  width: min(2.125rem, 70%);
  height: var(--plot-height);
  fill: var(--primary-soft);
}
.step-chart li:is(:last-child, :hover) svg {
  fill: var(--primary);
}

@media (width <= 30rem) {
  .step-chart li:nth-last-child(even) span {
    opacity: 0;
  }
}
