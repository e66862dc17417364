.notice,
blockquote {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--accent-wash);
}
.notice.danger {
  background: var(--danger-wash);
  color: var(--danger);
  font-weight: 600;
}
.badge {
  display: inline-block;
  padding: 2px 12px;
  border: 1px solid var(--line-strong);
  border-radius: 999px;
  color: var(--ink-soft);
  font-weight: 600;
}
.badge:is(.published, .contacted) {
  border-color: transparent;
  background: var(--accent-wash);
  color: var(--accent);
}
.badge.scheduled {
  border: 1px dashed var(--accent);
  color: var(--accent);
}
.badge.new {
  border-color: transparent;
  background: var(--accent);
  color: var(--sheet);
}

.sheet:has(> table):not(.prose) {
  padding-block: 8px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th {
  color: var(--ink-soft);
  font-weight: 600;
  text-align: start;
  white-space: nowrap;
}
th,
td {
  padding: 12px 24px 12px 0;
}
td {
  border-top: 1px solid var(--line);
}
.lead ~ td {
  white-space: nowrap;
}
.lead a {
  font-weight: 600;
}
dd + dt {
  margin-top: 12px;
}

.prose {
  gap: 12px;
  line-height: 1.55;
}
.prose :is(h3, h4) {
  margin-top: 8px;
}
.prose :is(ul, ol) {
  padding-inline-start: 1.35em;
}
.prose pre {
  white-space: pre-wrap;
}

@media (max-width: 860px) {
  .sheet:not(.prose) thead {
    display: none;
  }
  tr:has(.lead) {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 16px;
    padding-block: 12px;
  }
  tr:has(.lead) + tr {
    border-top: 1px solid var(--line);
  }
  tr:has(.lead) td {
    padding: 0;
    border: 0;
  }
  .lead {
    width: 100%;
  }
}
