.mall-card {
  display: flex;
  flex-wrap: wrap;
  gap: 1.5rem;
}
.mall-card > .mall-outline {
  flex: 0 1 15rem;
}
.mall-card > .stack {
  flex: 1 1 18rem;
}
.mall-outline {
  display: grid;
  gap: 0.5rem;
  margin: 0;
  font-size: 0.875rem;
  text-align: center;
}
.mall-outline svg {
  width: 100%;
  height: 10rem;
  border-radius: 0.75rem;
  background: var(--primary-container);
}
.mall-outline polygon {
  fill: var(--surface);
  stroke: var(--primary);
  stroke-width: 2;
  stroke-linejoin: round;
}
.mall-guide {
  display: grid;
  gap: 0.5rem;
  margin: 0;
  padding-left: 1.25rem;
}
