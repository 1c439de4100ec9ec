{{/* Takes a field, whose label is also the placeholder. Place it in a GET form. */}}
{{define "search"}}
<div class="search">
  {{icon "search"}}
  <input type="search" name="{{.Name}}" value="{{.Value}}" aria-label="{{.Label}}" placeholder="{{.Label}}" autocomplete="off"{{if .HasFocus}} autofocus{{end}}>
</div>
{{end}}

{{/* Takes the result of newPage. */}}
{{define "pager"}}
{{if or .PreviousURL .NextURL}}
<nav class="pager no-print" aria-label="{{t "common.pages"}}">
  {{with .PreviousURL}}<a class="button small" href="{{.}}" rel="prev">{{icon "chevron-left"}}{{t "common.previous"}}</a>{{end}}
  <span class="muted">{{t "common.page" "Number" .Number}}</span>
  {{with .NextURL}}<a class="button small" href="{{.}}" rel="next">{{t "common.next"}}{{icon "chevron-right"}}</a>{{end}}
</nav>
{{end}}
{{end}}

{{/* Takes the result of `empty ICON TITLE ADVICE`. */}}
{{define "empty"}}
<div class="empty">
  <span class="tile">{{icon .Icon}}</span>
  <h2>{{.Title}}</h2>
  <p class="muted">{{.Advice}}</p>
</div>
{{end}}

{{/* Takes the result of `link URL LABEL`. */}}
{{define "backLink"}}<a class="back-link no-print" href="{{.URL}}">{{icon "chevron-left"}}{{.Label}}</a>{{end}}

{{define "selectAll"}}<input type="checkbox" data-select-all aria-label="{{t "common.selectAll"}}">{{end}}
