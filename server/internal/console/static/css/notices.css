.notice-summary {
  min-width: 0;
  overflow-wrap: anywhere;
}

th.notice-summary {
  min-width: 16rem;
}

.notice-summary small {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
  overflow: hidden;
}

.notice-phone {
  align-self: center;
  width: min(100%, 24.375rem);
  padding: 0.75rem;
  border-radius: 1.75rem;
  background: var(--background);
}

.notice-notification {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 0.75rem;
}

.notice-phone h3 {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.notice-phone article img {
  width: 100%;
  border-radius: 0.75rem;
}

.notice-phone .prose {
  line-height: 1.65;
}

.notice-phone u {
  color: var(--primary);
}
