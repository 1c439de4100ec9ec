{{define "content"}}
{{template "programTabs" "terms"}}
<form method="post" action="/console/program/terms" class="card form" data-confirm="{{t "program.publishQuestion"}}">
  <input type="hidden" name="baseVersion" value="{{.Form.Values.Get "baseVersion"}}">
  {{template "localized" field .Form "body" "program.termsText" | rows 14 | hint (t "program.termsHint")}}
  <div class="row"><button class="button primary">{{t "program.publish"}}</button></div>
</form>
{{with .Data}}
<section class="card">
  <h2>{{t "program.publishedVersions"}}</h2>
  <div class="list">
    {{range $index, $terms := .}}
    <details class="terms-version">
      <summary class="row">
        {{icon "chevron-right"}}
        <strong>{{t "program.version" "Version" .Version}}</strong>
        <span class="muted">{{dateTime .PublishedAt}}</span>
        {{if not $index}}<span class="badge success">{{t "program.current"}}</span>{{end}}
      </summary>
      <div class="field-pair"><p class="prose" lang="ja">{{.Body.JA}}</p><p class="prose" lang="en">{{.Body.EN}}</p></div>
    </details>
    {{end}}
  </div>
</section>
{{end}}
{{end}}
